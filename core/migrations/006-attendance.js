export default async function attendance({ createTable, createIndex }) {
  await createTable('sites', {
    id: 'text primary key',
    companyId: 'text not null references companies',
    name: 'text not null',
    lat: 'double precision not null',
    lng: 'double precision not null',
    radiusM: 'integer not null',
    selfieRequired: 'integer not null',
    active: 'integer not null',
  });
  await createIndex('sitesByCompany', 'sites', ['companyId', 'id']);

  // `at` is the moment on which sequence is judged, and `day` the date on which the event's shift began.
  // `sortKey` starts with both, so one tree serves the history, a week and the sequence check.
  await createTable(
    'clockEvents',
    {
      employeeId: 'text not null references employees',
      sortKey: 'text not null',
      id: 'text not null',
      type: 'text not null',
      inEventId: 'text',
      day: 'text not null',
      at: 'bigint not null',
      lateAfter: 'bigint',
      serverTime: 'text not null',
      deviceTime: 'text not null',
      clockOffsetMs: 'bigint not null',
      lat: 'double precision not null',
      lng: 'double precision not null',
      accuracyM: 'double precision not null',
      siteId: 'text',
      siteName: 'text',
      distanceM: 'integer',
      photoFileId: 'text',
      offline: 'integer not null',
      mocked: 'integer not null',
    },
    { primaryKey: ['employeeId', 'sortKey'] },
  );
  // A phone chooses the id, so it is unique only among one person's events and says nothing of another's.
  await createIndex('clockEventsById', 'clockEvents', ['employeeId', 'id'], { unique: true });

  // `shiftId` is the in-event that is corrected or, for a shift never clocked, its first correction.
  await createTable('timeCorrections', {
    id: 'text primary key',
    companyId: 'text not null',
    employeeId: 'text not null references employees',
    shiftId: 'text not null',
    shiftDay: 'text not null',
    inEventId: 'text',
    day: 'text not null',
    inAt: 'text not null',
    outAt: 'text not null',
    reason: 'text not null',
    source: 'text not null',
    status: 'text not null',
    remark: 'text',
    voidsShift: 'integer not null',
    superseded: 'integer not null',
    createdAt: 'text not null',
  });
  await createIndex('correctionsByEmployee', 'timeCorrections', ['employeeId', 'id']);
  await createIndex('correctionsByDay', 'timeCorrections', ['employeeId', 'day']);
  await createIndex('correctionsByShiftDay', 'timeCorrections', ['employeeId', 'shiftDay']);
}
