import { formatPieceKey, getEffortBand } from '@bowball/domain';
import { Text, View } from 'react-native';
import { Logo } from '#shared/components';
import { EFFORT_LABELS } from '#shared/copy';
import { effortColors } from '#shared/theme';
import { formatDate, joinDetails } from '#shared/utils';
import { getShareFigures } from '../../utils/figures.js';
import { formatSessionType, formatWorkout } from '../../utils/workout.js';
import { ShareCardBackdrop } from './ShareCardBackdrop.jsx';
import { createShareCardStyles } from './shareCardStyles.js';

/** A square picture of a result. Every dimension scales with `size`, and none with the system text size. */
export function ShareCard({ session, distanceUnit, pbKeys, size }) {
  const styles = createShareCardStyles(size);
  const band = getEffortBand(session.rpe);
  const effortColor = effortColors[band];
  const { headline, details, hasResult } = getShareFigures(session, distanceUnit);
  // A best set by one interval names its piece, as the headline is the session's average.
  const pbPieceName =
    session.structure === 'intervals' && pbKeys[0] && formatPieceKey(pbKeys[0], distanceUnit);

  return (
    <View style={styles.card}>
      <ShareCardBackdrop size={size} color={effortColor} />
      <View style={styles.row}>
        <CardText style={styles.caption}>
          {joinDetails(formatSessionType(session), formatDate(session.localDate))}
        </CardText>
        {pbKeys.length > 0 && <CardText style={styles.tag}>{joinDetails('PB', pbPieceName)}</CardText>}
      </View>
      <View>
        <CardText style={[styles.workout, { color: effortColor }]}>
          {hasResult ? formatWorkout(session, distanceUnit) : `${formatSessionType(session)} session`}
        </CardText>
        <CardText style={styles.headline}>
          {headline.value}
          {headline.unit && <CardText style={styles.headlineUnit}>{` ${headline.unit}`}</CardText>}
        </CardText>
      </View>
      <View style={[styles.row, styles.figures]}>
        {details.map(({ label, value, unit }) => (
          <View key={label}>
            <CardText style={styles.caption}>{label}</CardText>
            <CardText style={styles.figure}>
              {value}
              {unit && <CardText style={styles.figureUnit}>{` ${unit}`}</CardText>}
            </CardText>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.brand}>
          <Logo size={styles.brand.height} />
          <CardText style={styles.brandName}>Bowball</CardText>
        </View>
        <CardText style={[styles.caption, { color: effortColor }]}>{EFFORT_LABELS[band]}</CardText>
      </View>
    </View>
  );
}

function CardText(textProps) {
  return <Text allowFontScaling={false} {...textProps} />;
}
