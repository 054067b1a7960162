import { formatPieceKey, getEffortBand } from '@bowball/domain';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, EffortTag, Tag } from '#shared/components';
import { playHaptic } from '#shared/haptics';
import { useToday } from '#shared/hooks';
import { selectRecordById } from '#shared/state';
import { colors, effortColors, layout } from '#shared/theme';
import { formatDay, joinDetails } from '#shared/utils';
import { usePbKeys } from '../../hooks/usePbKeys.js';
import { formatSessionType, formatWorkout } from '../../utils/workout.js';

const SOURCE_LABELS = { scan: 'Scanned', import: 'Imported' };

export function ResultHeading({ session, distanceUnit, isNew }) {
  const today = useToday();
  const plannedSession = useSelector((state) => selectRecordById(state, session.plannedSessionId));
  const pbKeys = usePbKeys(session.id);
  const isNewPb = isNew && pbKeys.length > 0;

  useEffect(() => {
    if (isNewPb) playHaptic('personalBest');
  }, [isNewPb]);

  const day = formatDay(session.localDate, today);
  return (
    <View style={layout.stack}>
      <View>
        <AppText role="heading" variant="detailTitle" color={effortColors[getEffortBand(session.rpe)]}>
          {formatWorkout(session, distanceUnit)}
        </AppText>
        <AppText variant="supporting">
          {joinDetails(formatSessionType(session), day, session.localTime, SOURCE_LABELS[session.source])}
        </AppText>
        {plannedSession && <AppText variant="supporting">{`Planned as ${plannedSession.title}`}</AppText>}
      </View>
      <View style={layout.wrap}>
        <EffortTag rpe={session.rpe} />
        {pbKeys.map((pieceKey) => (
          <Tag
            key={pieceKey}
            label={joinDetails('PB', formatPieceKey(pieceKey, distanceUnit))}
            color={colors.personalBest}
          />
        ))}
      </View>
    </View>
  );
}
