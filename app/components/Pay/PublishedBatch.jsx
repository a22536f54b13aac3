import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePayBatchDocumentsInfiniteQuery } from '../../services/api/pay';
import { formatNumber, plural } from '../../utils/format';
import { personLabel } from '../../utils/pay';
import { Banner, Button, Chips, ProgressBar, QueryList, Row, Screen, Text } from '../common';
import BatchSummary from './BatchSummary';
import DeliveredRow from './DeliveredRow';
import WithdrawSheet from './WithdrawSheet';

export default function PublishedBatch({ batch }) {
  const navigation = useNavigation();
  const { id, kind, period, counts, withdrawnAt, withdrawalReason } = batch;
  const [show, setShow] = useState(withdrawnAt ? 'opened' : 'all');
  const [isWithdrawing, setWithdrawing] = useState(false);
  const [single, setSingle] = useState(null);
  const query = usePayBatchDocumentsInfiniteQuery({ id, opened: show === 'opened' });

  const startWithdrawing = () => {
    setShow('opened');
    setWithdrawing(true);
  };

  const header = (
    <>
      <BatchSummary batch={batch}>
        <ProgressBar tone="success" value={counts.opened} max={counts.documents} />
        <Text tone="secondary">{`${formatNumber(counts.opened)} of ${plural(counts.documents, 'document')} opened`}</Text>
        <Row wrap gap="sm">
          <Button
            title="Delivery report"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('DeliveryReport', { kind, period })}
          />
          {!withdrawnAt && (
            <Button
              title="Withdraw batch"
              variant="plain"
              tone="danger"
              size="small"
              onPress={startWithdrawing}
            />
          )}
        </Row>
      </BatchSummary>
      {!!withdrawnAt && <Banner tone="neutral" title="Withdrawn from everyone" message={withdrawalReason} />}
      <Chips
        options={[
          { value: 'all', label: 'Everyone', count: counts.documents },
          { value: 'opened', label: 'Opened', count: counts.opened },
        ]}
        value={show}
        onChange={setShow}
      />
    </>
  );

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        header={header}
        renderItem={(document) => (
          <DeliveredRow document={document} onWithdraw={setSingle} title={personLabel(document)} />
        )}
        empty={{
          icon: 'mail-outline',
          title: 'Nobody has opened theirs',
          message: 'People appear here once they open their document.',
        }}
      />
      {!!single && (
        <WithdrawSheet
          path={`/pay-documents/${single.id}`}
          fullName={single.fullName}
          onClose={() => setSingle(null)}
        />
      )}
      {isWithdrawing && <WithdrawSheet path={`/pay-batches/${id}`} onClose={() => setWithdrawing(false)} />}
    </Screen>
  );
}
