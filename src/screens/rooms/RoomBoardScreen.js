import ScreenLayout from "../../components/layouts/ScreenLayout";
import RoomBoard, { BOARD_TOAST_OFFSET } from "../../components/rooms/RoomBoard";
import TitleBarClock from "../../components/rooms/TitleBarClock";

/** The second tab of a room's computer. */
const RoomBoardScreen = () => (
  <ScreenLayout
    title="Rooms"
    action={<TitleBarClock />}
    isScrollable={false}
    toastOffset={BOARD_TOAST_OFFSET}
  >
    <RoomBoard />
  </ScreenLayout>
);

export default RoomBoardScreen;
