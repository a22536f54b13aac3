import ImportColumns from '../../components/StaffImport/ImportColumns';
import ImportDone from '../../components/StaffImport/ImportDone';
import ImportPreview from '../../components/StaffImport/ImportPreview';
import ImportStart from '../../components/StaffImport/ImportStart';
import useStaffImport from '../../hooks/people/useStaffImport';

const STEPS = { start: ImportStart, columns: ImportColumns, preview: ImportPreview, done: ImportDone };

export default function StaffImport({ navigation }) {
  const staffImport = useStaffImport();
  const Step = STEPS[staffImport.step];
  // Choices of fields that were not sent yet belong to one sheet.
  return <Step key={staffImport.preview?.sheet} navigation={navigation} {...staffImport} />;
}
