import { useState } from 'react';
import SelfieSheet from '../../components/Attendance/SelfieSheet.web';

// A file input would take any picture on a computer, and WebKit opens one only within the tap itself.
export default function useSelfie() {
  const [request, setRequest] = useState(null);

  const finish = (file) => {
    setRequest(null);
    request.resolve(file);
  };

  return {
    takeSelfie: () =>
      new Promise((resolve) => {
        setRequest({ resolve });
      }),
    camera: request && <SelfieSheet onTaken={finish} onClose={() => finish(null)} />,
  };
}
