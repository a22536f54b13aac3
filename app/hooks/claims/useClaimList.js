import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { itemsOf } from '../../components/common';
import { useActiveClaimTemplates, useClaimsInfiniteQuery } from '../../services/api/claims';
import { totalOf } from '../../utils/claimsForm';
import useOnline from '../useOnline';
import useSession from '../useSession';
import useLocalDrafts, { useLocalDraftChanges } from './useLocalDrafts';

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
  const { drafts, error: draftsError } = useLocalDrafts();
  const { forget } = useLocalDraftChanges();
  // Fetched ahead, so that a claim can be started without a connection.
  useActiveClaimTemplates();

  // A copy that holds nothing new gives way once the claim is submitted, deleted or saved again from elsewhere.
  const listed = itemsOf(query.currentData);
  const onServer = new Map(listed.map((claim) => [claim.draftKey, claim]));
  const showsDrafts = ['', 'draft'].includes(status);
  const hasEveryDraft = showsDrafts && (!query.hasNextPage || listed.at(-1).status !== 'draft');
  const isAnswered = query.isSuccess && !query.isFetching;
  const isSuperseded = ({ draftKey, isOnServer, serverSavedAt, savedAt }) => {
    const claim = onServer.get(draftKey);
    if (!claim)
      return isOnServer && hasEveryDraft && isAnswered && Date.parse(savedAt) < query.startedTimeStamp;
    return isOnServer && (claim.status !== 'draft' || (isOnline && claim.savedAt > serverSavedAt));
  };
  const tidy = useEffectEvent(
    () => navigation.isFocused() && Promise.allSettled(drafts.filter(isSuperseded).map(forget)),
  );
  const supersededCount = drafts.filter(isSuperseded).length;
  useEffect(() => {
    tidy();
    return navigation.addListener('focus', () => tidy());
  }, [navigation, supersededCount]);

  const local = showsDrafts ? drafts.filter((draft) => !isSuperseded(draft)) : [];
  const localKeys = new Set(local.map(({ draftKey }) => draftKey));

  function open({ id, draftKey, status: claimStatus }) {
    if (claimStatus !== 'draft') navigation.navigate('ClaimDetail', { id });
    else navigation.navigate('ClaimForm', { draftKey });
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
