import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { serverUrl } from '../../services/api/client';
import { readInviteLink } from '../../utils/serverLinks';
import useServerAddress from './useServerAddress';

/** Lets the company code's `field` take an invite link. A phone asks before it changes to the link's server. */
export default function usePastedInvite(field) {
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState(null);
  const activate = (params) => navigation.navigate('Activate', params);
  const server = useServerAddress(activate);

  function onChange(text) {
    const invite = readInviteLink(text);
    setRefusal(null);
    if (!invite) field.onChange(text);
    else if (invite.server === serverUrl()) activate(invite.params);
    else if (Platform.OS === 'web') setRefusal(`This link is for ${invite.server}. Open it in your browser.`);
    else server.open(text);
  }

  const hint = 'Or paste your invite link.';
  return { server, companyCodeField: { ...field, hint, error: refusal ?? field.error, onChange } };
}
