import { useLayoutEffect, useRef, useState } from 'react';
import useSession from '../../hooks/useSession';
import { keepAttachment } from '../../services/files';
import { choosePhotos } from '../../services/files/picking';
import { plural } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { Button } from '../common';

/** Picks up to `limit` photos at once, and hands them to `onPicked` as attachments. */
export default function SeveralPhotosButton({ limit, onPicked }) {
  const ownerId = useSession().employee.id;
  const [isBusy, setBusy] = useState(false);
  // The form goes on changing while the picker is open.
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = onPicked;
  });

  async function pick() {
    const readers = await choosePhotos(limit);
    setBusy(true);
    const receipts = [];
    const failures = [];
    // One at a time, since a decoded photo is large.
    for (const read of readers.slice(0, limit)) {
      await read()
        .then((photo) => keepAttachment(photo, ownerId))
        .then(
          (receipt) => receipts.push(receipt),
          (error) => failures.push(error),
        );
    }
    setBusy(false);
    if (receipts.length > 0) latest.current(receipts);
    const leftOut = readers.length - receipts.length;
    if (leftOut > 0)
      showToast({
        tone: 'danger',
        title: `${plural(leftOut, 'photo')} left out`,
        message: failures[0]?.message ?? 'The claim is full.',
      });
  }

  return (
    <Button
      title="Add several photos"
      icon="images-outline"
      variant="outline"
      loading={isBusy}
      onPress={() =>
        pick().catch(({ message }) => showToast({ tone: 'danger', title: 'No photos were added', message }))
      }
    />
  );
}
