import axios from 'axios';
import { useState } from 'react';
import client, { serverUrl, setServerUrl } from '../../services/api/client';
import { readInviteLink, toServerUrl } from '../../utils/serverLinks';
import useForm from '../useForm';
import usePreferences from '../usePreferences';

const serverIn = (text) => readInviteLink(text)?.server ?? toServerUrl(text);

/** `onInvite(params)` follows an invite link once its server is in use. */
export default function useServerAddress(onInvite) {
  const [, changePreferences] = usePreferences();
  const [isOpen, setOpen] = useState(false);
  const [inUse, setInUse] = useState(serverUrl);

  const form = useForm({
    initialValues: { address: inUse },
    validate: ({ address }) => ({
      address: !serverIn(address) && 'Enter an address such as hr.example.com.',
    }),
    async onSubmit({ address }) {
      const url = serverIn(address);
      // Asked apart from the client, so that a wrong address does not put the app offline.
      const { timeout, adapter } = client.defaults;
      await axios.get(`${url}/health`, { timeout, adapter }).catch(() => {
        const caution = url.startsWith('http:') ? ' Phones may refuse an address without https.' : '';
        throw new Error(`No server answered at ${url}.${caution} Check the address with your admin.`);
      });
      setServerUrl(url);
      setInUse(url);
      changePreferences({ serverUrl: url });
      setOpen(false);
      const invite = readInviteLink(address);
      if (invite) onInvite(invite.params);
    },
  });

  function open(address) {
    form.reset({ address });
    setOpen(true);
  }

  return { address: inUse, form, isOpen, open, close: () => setOpen(false) };
}
