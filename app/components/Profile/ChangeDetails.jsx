import { actionOf } from '../../../core/profile/rules';
import { changeTitle } from '../../utils/profile';
import { Section, Stack } from '../common';
import { FilePreview } from '../Files';
import Comparison from './Comparison';

// What a request asks for and its document, as both its owner and its approvers see them.
export default function ChangeDetails({ item, action }) {
  return (
    <Stack gap="xxl">
      <Section
        title={changeTitle(item.section, actionOf(item))}
        description={item.relativeName}
        action={action}
      >
        <Comparison change={item} />
      </Section>
      {!!item.attachmentId && (
        <Section title="Supporting document">
          <FilePreview fileId={item.attachmentId} label="Supporting document" height={320} />
        </Section>
      )}
    </Stack>
  );
}
