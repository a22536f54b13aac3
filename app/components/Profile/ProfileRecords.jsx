import OwnSection from './OwnSection';
import Relatives from './Relatives';

// All of a profile but the particulars. `onEdit(section, rowId)` opens the form.
export default function ProfileRecords({ profile, isAdminView, onEdit }) {
  const { sections = [], pendingChanges } = profile;
  return (
    <>
      {['emergency', 'family'].map((section) => (
        <Relatives
          key={section}
          {...{ profile, section, isAdminView }}
          onEdit={(rowId) => onEdit(section, rowId)}
        />
      ))}
      {sections.map((section) => (
        <OwnSection
          key={section.id}
          {...{ section, pendingChanges, isAdminView }}
          onEdit={() => onEdit(section.id)}
        />
      ))}
    </>
  );
}
