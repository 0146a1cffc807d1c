const PLAN_NAMES = { basic: "Basic plan", pro: "Pro plan" };

/** After a downgrade `signalCount` can exceed `signalLimit`. */
export const getPlanUsage = ({ office, signals }) => {
  const signalCount = signals.filter(({ builtIn, archived }) => !builtIn && !archived).length;
  const signalLimit = office.maxCustomSignals;
  return {
    planName: PLAN_NAMES[office.plan],
    signalCount,
    signalLimit,
    isAtLimit: signalCount >= signalLimit,
    usageText: `${signalCount} of ${signalLimit} used`,
  };
};
