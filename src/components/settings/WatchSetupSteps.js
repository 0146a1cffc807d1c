import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const STEPS = [
  { title: "Pair your watch", help: "Use your Wear OS watch’s own app on this phone." },
  { title: "Install Roomcue on the watch", help: "Your office provides the watch app, as it did this one." },
  { title: "Allow its alerts", help: "Open Roomcue on the watch and tap “Turn on alerts”." },
];

/** The steps before `currentIndex` are done. */
const WatchSetupSteps = ({ currentIndex }) => (
  <ListSection title="Set up">
    {STEPS.map(({ title, help }, index) => {
      const isDone = index < currentIndex;
      const avatarProps = isDone ? { icon: "checkmark", intent: "success" } : { initials: String(index + 1) };
      return (
        <ListRow
          key={title}
          leading={<Avatar diameter={32} {...avatarProps} />}
          title={title}
          subtitle={isDone ? "Done" : help}
        />
      );
    })}
  </ListSection>
);

export default WatchSetupSteps;
