const LEFT_UNREAD = 3;

/** People have kept up with their inboxes, but for the latest notices. */
export async function seed({ admin, director, manager, employee, colleagues }) {
  for (const person of [admin, director, manager, employee, ...colleagues]) {
    const lastRead = (await person.get('/notifications')).items[LEFT_UNREAD];
    if (lastRead) await person.post(`/notifications/${lastRead.id}/read-through`);
  }
}
