import { View } from 'react-native';
import { makeStyles, spacing } from '../theme';
import { Circle } from './Circle';
import { IconCircle } from './IconCircle';
import { Spinner } from './Spinner';
import { Text } from './Text';

const MARKER_SIZE = 28;

/**
 * @typedef {object} Step
 * @property {string} key
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [icon]
 * @property {import('../theme/colors').Tone} [tone]
 * @property {boolean} [isInProgress] draws a spinner in place of the icon
 */

/**
 * Markers joined by a line: a timeline, or the steps of a job.
 * @param {{steps: Step[], label?: string}} props
 */
export function StepList({ steps, label }) {
  const styles = useStyles();
  return (
    <View role="list" aria-label={label}>
      {steps.map((step, index) => {
        const hasNext = index < steps.length - 1;
        return (
          <View key={step.key} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <StepMarker step={step} />
              {hasNext && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, hasNext && styles.textBeforeNext]}>
              <Text variant="bodyStrong">{step.title}</Text>
              {step.subtitle ? (
                <Text variant="caption">{step.subtitle}</Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

function StepMarker({
  step: { icon = 'circle-small', tone = 'neutral', isInProgress },
}) {
  return isInProgress ? (
    <Circle size={MARKER_SIZE} tone={tone}>
      <Spinner label="In progress" color={tone} />
    </Circle>
  ) : (
    <IconCircle icon={icon} tone={tone} size={MARKER_SIZE} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.gap },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, minHeight: MARKER_SIZE },
  textBeforeNext: { paddingBottom: 14 },
}));
