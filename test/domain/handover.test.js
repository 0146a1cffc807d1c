import { isNewTarget } from "../../src/domain/handover";
import { NEXT_AVAILABLE_TARGET, createGroupTarget } from "../../src/domain/targets";

test("a request's own group is not a new target", () => {
  const target = createGroupTarget("doctors");

  expect(isNewTarget(target, target, "viewer")).toBe(false);
});

test.each([
  ["for the first time", {}, true],
  ["after passing it on", { reassignReason: "handover", reassignedById: "viewer" }, false],
  ["after returning it", { releasedById: "viewer" }, true],
])("passing a Next available request on %s has the expected effect", (_, fields, expectedIsNew) => {
  const request = { ...NEXT_AVAILABLE_TARGET, ...fields };

  expect(isNewTarget(NEXT_AVAILABLE_TARGET, request, "viewer")).toBe(expectedIsNew);
});
