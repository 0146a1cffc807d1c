const HOURLY_SECONDS = [70, 110, 150, 220, 52, 100, 138, 170, 92];
const WEEKDAY_SECONDS = [142, 101, 96, 118, 84];

const createFigures = (count, medianSeconds) => ({
  count,
  lateCount: Math.round((count * medianSeconds) / 3000),
  unansweredCount: Math.floor(count / 130),
  medianSeconds,
  p90Seconds: 3 * medianSeconds + 41,
  medianDoneSeconds: medianSeconds + 650,
});

/** A wait-time report with believable figures for an `office` from `createSampleOffice`. */
const createSampleReport = (office, { startDate, endDate, count, medianSeconds }) => ({
  startDate,
  endDate,
  ...createFigures(count, medianSeconds),
  byHour: HOURLY_SECONDS.map((seconds, index) => ({ hour: 8 + index, ...createFigures(45, seconds) })),
  byWeekday: WEEKDAY_SECONDS.map((seconds, index) => ({ weekday: 1 + index, ...createFigures(82, seconds) })),
  bySignal: [
    { signalTypeId: office.getSignalId("Ready for check"), ...createFigures(265, 151) },
    { signalTypeId: office.getSignalId("Patient seated"), ...createFigures(146, 100) },
    { signalTypeId: office.getSignalId("Urgent"), ...createFigures(1, 14) },
  ],
  byRoom: [
    { roomId: office.room.id, ...createFigures(230, 96) },
    { roomId: office.otherRoom.id, ...createFigures(182, 131) },
  ],
  byMember: [
    { memberId: office.admin.id, ...createFigures(160, 127) },
    { memberId: office.providerB.id, ...createFigures(140, 88) },
    { memberId: office.providerC.id, ...createFigures(112, 110) },
  ],
});

export const REPORT_URL_PATTERN = "**/reports/wait-times?*";

/** Responds to `page` with sample reports. The app fetches the chosen period first, then the previous one. */
export const serveSampleReports = (page, office) => {
  const totals = [
    { count: 412, medianSeconds: 108 },
    { count: 388, medianSeconds: 127 },
  ];
  let callCount = 0;
  return page.route(REPORT_URL_PATTERN, (route) => {
    const dates = Object.fromEntries(new URL(route.request().url()).searchParams);
    const report = createSampleReport(office, { ...dates, ...totals[callCount % totals.length] });
    callCount += 1;
    return route.fulfill({ json: report });
  });
};
