import { isBlank, valueOf } from '../../../core/common/customFields';
import { SPACING } from '../../constants';
import useReveal from '../../hooks/profile/useReveal';
import { Button, Row, Section } from '../common';
import FieldList from './FieldList';

const ACTIONS = { marginVertical: -SPACING.md, marginEnd: -SPACING.sm };

// One of the company's own sections, as its owner sees it or, with `isAdminView`, an admin.
export default function OwnSection({ section, pendingChanges, isAdminView = false, onEdit }) {
  const { id, name, fields, values, adminOnly } = section;
  const { whole, isLoading, toggle } = useReveal('/me');
  const isFilled = ({ key }) => !isBlank(valueOf(values, key));
  const canReveal = !isAdminView && fields.some((field) => field.sensitive && isFilled(field));
  const canEdit = isAdminView || !adminOnly;
  const drawAction = (title, props) => (
    <Button title={title} label={`${title} ${name}`} variant="plain" size="small" {...props} />
  );

  return (
    <Section
      title={name}
      description={!canEdit && 'Only an admin can change this.'}
      action={
        <Row gap="none" style={ACTIONS}>
          {canReveal && drawAction(whole ? 'Hide' : 'Show', { loading: isLoading, onPress: toggle })}
          {canEdit && drawAction(fields.some(isFilled) ? 'Edit' : 'Add', { onPress: onEdit })}
        </Row>
      }
    >
      <FieldList
        {...{ fields, pendingChanges }}
        section={id}
        values={whole?.sections.find((other) => other.id === id)?.values ?? values}
      />
    </Section>
  );
}
