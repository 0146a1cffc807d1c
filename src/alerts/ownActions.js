/**
 * Returns the `clientId` of each action that was made on one device, whose outbox `source` values are
 * `sources`. A send has the same `clientId` as its request.
 */
export const getOwnActionIds = ({ outboxEntries, outboxResults }, sources) =>
  new Set(
    [...outboxEntries, ...outboxResults]
      .filter(({ source }) => sources.includes(source))
      .map(({ clientId }) => clientId),
  );
