import { AccessibilityInfo, Dimensions, StyleSheet } from "react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, launchApps } from "../support/renderApp";
import { showRoomStep, showTargetStep } from "./sendSteps";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const setFontScale = (fontScale) => {
  const dimensions = { ...Dimensions.get("window"), fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
};

beforeEach(() => setFontScale(1));

describe("TalkBack", () => {
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  test("speaks a new screen's title and each step's question", async () => {
    const [sender] = await launchApps(server, [office.staff]);

    await showRoomStep(sender);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      "Send a signal",
      "What’s ready?",
      "Which room?",
    ]);
  });

  test("gets a field's name from its visible label", async () => {
    const [sender] = await launchApps(server, [office.staff]);

    await showRoomStep(sender);

    const { nativeID } = sender.getByText("Add a note (optional)").props;
    expect(sender.getByDisplayValue("")).toHaveProp("aria-labelledby", nativeID);
  });

  test("gets a field's error as a live region", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    await showRoomStep(sender);

    await sender.enterText("Add a note (optional)", "a".repeat(141));

    expect(await sender.findByText("Use 140 characters or fewer")).toHaveProp(
      "accessibilityLiveRegion",
      "polite",
    );
  });
});

test("at font scale 2 the tab's count keeps the height of its badge", async () => {
  setFontScale(2);
  await office.createRequest();

  const [provider] = await launchApps(server, [office.providerB]);

  expect(provider.getByText("1")).toHaveStyle({ height: 18, lineHeight: 18 });
});

test("at font scale 2 a person's status in Send is below their name", async () => {
  setFontScale(2);
  const [sender] = await launchApps(server, [office.staff]);

  await showTargetStep(sender);

  expect(sender.getByText("Admin · Available")).toBeOnTheScreen();
});

test.each([
  { fontScale: 1, expectedDirection: "row" },
  { fontScale: 2, expectedDirection: "column" },
])(
  "at font scale $fontScale the answer buttons form a $expectedDirection",
  async ({ fontScale, expectedDirection }) => {
    setFontScale(fontScale);
    await office.createRequest();

    const [provider] = await launchApps(server, [office.providerB]);

    const container = findAncestor(
      provider.getByRole("button", { name: /^Done/ }).parent,
      ({ type }) => type === "View",
    );
    const { flexDirection = "column" } = StyleSheet.flatten(container.props.style);
    expect(flexDirection).toBe(expectedDirection);
  },
);
