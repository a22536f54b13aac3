import withQueuedHours from '../../utils/queuedHours';

const NIGHTS = { start: '22:00', end: '07:00', breakMinutes: 60 };

const dayOn = (date) => ({ date, shift: NIGHTS, pairs: [], proposedMinutes: 0, flags: ['absent'] });
const punch = (type, date, time) => ({ id: type, type, date, time, at: Date.parse(`${date}T${time}Z`) });

test('queued punches after midnight wait on the day of their night shift, less its break', () => {
  const { days } = withQueuedHours({ days: ['2027-03-01', '2027-03-02'].map(dayOn) }, [
    punch('in', '2027-03-02', '00:30'),
    punch('out', '2027-03-02', '07:00'),
  ]);
  expect(days).toMatchObject([
    { proposedMinutes: 360, flags: [] },
    { proposedMinutes: 0, flags: ['absent'] },
  ]);
});
