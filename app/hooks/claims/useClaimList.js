import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { itemsOf } from '../../components/common';
import { useActiveClaimTemplates, useClaimsInfiniteQuery } from '../../services/api/claims';
import { totalOf } from '../../utils/claimsForm';
import useOnline from '../useOnline';
import useSession from '../useSession';
import useLocalDrafts from './useLocalDrafts';

function toRow({ draftKey, template, values, savedAt, isOnServer }, currency) {
  const items = Object.values(values.items);
  return {
    id: `local/${draftKey}`,
    draftKey,
    status: 'draft',
    templateName: template.name,
    itemCount: items.length,
    description: items.find(({ description }) => description)?.description,
    total: totalOf(values, template, currency),
    currency,
    savedAt,
    isLocal: true,
    isLocalOnly: !isOnServer,
  };
}

/** The server's claims, with this device's drafts in place of their stored copies. */
export default function useClaimList() {
  const navigation = useNavigation();
  const { currency } = useSession().company;
  const isOnline = useOnline();
  const [status, setStatus] = useState('');
  const query = useClaimsInfiniteQuery(status ? { status } : { grouped: true });
  const { drafts, forget, error: draftsError } = useLocalDrafts();
  // Fetched ahead, so that a claim can be started without a connection.
  useActiveClaimTemplates();

  // A copy that holds nothing new gives way once the claim is submitted, or saved again from elsewhere.
  const onServer = new Map(itemsOf(query.currentData).map((claim) => [claim.draftKey, claim]));
  const isSuperseded = ({ draftKey, isOnServer, serverSavedAt }) => {
    const claim = onServer.get(draftKey);
    return isOnServer && claim && (claim.status !== 'draft' || (isOnline && claim.savedAt > serverSavedAt));
  };
  const tidy = useEffectEvent(
    () => navigation.isFocused() && Promise.allSettled(drafts.filter(isSuperseded).map(forget)),
  );
  const supersededCount = drafts.filter(isSuperseded).length;
  useEffect(() => {
    tidy();
    return navigation.addListener('focus', () => tidy());
  }, [navigation, supersededCount]);

  const local = ['', 'draft'].includes(status) ? drafts.filter((draft) => !isSuperseded(draft)) : [];
  const localKeys = new Set(local.map(({ draftKey }) => draftKey));

  function open({ id, draftKey, isLocal, status: claimStatus }) {
    if (claimStatus !== 'draft') navigation.navigate('ClaimDetail', { id });
    else navigation.navigate('ClaimForm', isLocal ? { draftKey } : { draftKey, claimId: id });
  }

  return {
    query,
    status,
    setStatus,
    draftsError,
    withLocalDrafts: (claims) => [
      ...local.map((draft) => toRow(draft, currency)),
      ...claims.filter((claim) => claim.status !== 'draft' || !localKeys.has(claim.draftKey)),
    ],
    start: () => navigation.navigate('ClaimTemplatePicker'),
    open,
  };
}
