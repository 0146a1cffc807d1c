import { EVENT_DESCRIPTIONS, describeRequestEvent, getEventName } from "../../domain/requestHistory";
import { useRequestEvents } from "../../hooks/queue/useRequestEvents";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useCurrentMember, useDirectory } from "../../hooks/useSession";
import { useUnknownValueLog } from "../../hooks/useUnknownValueLog";
import { formatClockTime } from "../../utils/time";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import LoadingSpinner from "../common/LoadingSpinner";
import ThemedText from "../common/ThemedText";

const TimelineRow = ({ icon, intent, text, ...rowProps }) => (
  <ListRow leading={<Avatar icon={icon} intent={intent} diameter={32} />} title={text} {...rowProps} />
);

const EventRow = ({ event }) => {
  const description = describeRequestEvent(event, useDirectory(), useCurrentMember().id);
  const time = formatClockTime(event.at);
  useUnknownValueLog("event", getEventName(event), EVENT_DESCRIPTIONS);

  return useIsStackedLayout() ? (
    <TimelineRow subtitle={time} {...description} />
  ) : (
    <TimelineRow trailing={<ThemedText color="mutedText">{time}</ThemedText>} {...description} />
  );
};

const RequestTimeline = ({ request }) => {
  const { data: events, isLoading, isError, refetch } = useRequestEvents(request);
  const isUnavailable = request.id !== null && !isLoading && (isError || !events);

  return (
    <ListSection title="History">
      {isLoading && <LoadingSpinner label="Loading the history…" />}
      {events?.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {isUnavailable && (
        <TimelineRow
          icon="refresh"
          intent="warning"
          text="The history needs a connection"
          subtitle="Tap to try again"
          trailing={null}
          onPress={refetch}
        />
      )}
      {request.isPending && (
        <TimelineRow
          icon="cloud-offline-outline"
          intent="neutral"
          text={request.id === null ? "Not sent yet" : "Your last tap isn’t confirmed yet"}
          subtitle="It goes out as soon as you’re online"
        />
      )}
    </ListSection>
  );
};

export default RequestTimeline;
