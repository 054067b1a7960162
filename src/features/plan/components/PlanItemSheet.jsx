import { computePlannedLoad } from '@bowball/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { TargetCard } from '#features/targets';
import { AppText, Banner, Sheet } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useToday } from '#shared/hooks';
import { layout } from '#shared/theme';
import { formatDay, joinDetails } from '#shared/utils';
import { usePlanSave } from '../hooks/usePlanSave.js';
import { describePlannedSession, getTargetSubject } from '../utils/planFormat.js';
import { MoveDatePicker } from './MoveDatePicker.jsx';
import { PlanItemActions } from './PlanItemActions.jsx';
import { PlanItemFooter } from './PlanItemFooter.jsx';
import { SessionLinkList } from './SessionLinkList.jsx';

export function PlanItemSheet({ item, onClose }) {
  const today = useToday();
  const [isMoving, setIsMoving] = useState(false);
  const saving = usePlanSave(onClose);
  const { plannedSession, loggedSession } = item;
  const { title, date, intervalOutline, notes } = plannedSession;
  const targetSubject = !loggedSession && getTargetSubject(plannedSession);
  const saveChange = (record) => saving.run([record]);

  const footer = (
    <>
      {saving.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
      {!isMoving && <PlanItemFooter item={item} today={today} onNavigate={onClose} />}
    </>
  );

  // The same Sheet shows both steps, because iOS presents one modal at a time.
  if (isMoving) {
    return (
      <Sheet title="Move to" footer={footer} onClose={onClose}>
        <MoveDatePicker plannedSession={plannedSession} today={today} onSave={saveChange} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <View style={layout.stack}>
        <AppText variant="supporting">
          {joinDetails(
            formatDay(date, today),
            describePlannedSession(plannedSession),
            `Load ${computePlannedLoad(plannedSession)}`,
          )}
        </AppText>
        {intervalOutline !== '' && intervalOutline !== title && (
          <AppText variant="figure">{intervalOutline}</AppText>
        )}
        {notes !== '' && <AppText>{notes}</AppText>}
      </View>
      <PlanItemActions
        item={item}
        onMove={() => setIsMoving(true)}
        onSave={saveChange}
        onNavigate={onClose}
      />
      {targetSubject && <TargetCard {...targetSubject} onNavigate={onClose} />}
      {!loggedSession && (
        <SessionLinkList plannedSession={plannedSession} today={today} onSave={saveChange} />
      )}
    </Sheet>
  );
}
