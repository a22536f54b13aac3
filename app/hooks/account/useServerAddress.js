import axios from 'axios';
import { useState } from 'react';
import client, { serverUrl, setServerUrl } from '../../services/api/client';
import useForm from '../useForm';
import usePreferences from '../usePreferences';

/** The server's address from what people type or paste: a bare host, or any link into the web app. */
export function toServerUrl(text) {
  const [, scheme = 'https://', host] =
    text.trim().match(/^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(?:[/?#]\S*)?$/i) ?? [];
  return host && (scheme + host).toLowerCase();
}

export default function useServerAddress() {
  const [, changePreferences] = usePreferences();
  const [isOpen, setOpen] = useState(false);
  const [inUse, setInUse] = useState(serverUrl);

  const form = useForm({
    initialValues: { address: inUse },
    validate: ({ address }) => ({
      address: !toServerUrl(address) && 'Enter an address such as hr.example.com.',
    }),
    async onSubmit({ address }) {
      const url = toServerUrl(address);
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
    },
  });

  return { address: inUse, form, isOpen, open: () => setOpen(true), close: () => setOpen(false) };
}
