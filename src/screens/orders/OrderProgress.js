import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { useBusiness } from '../../context/SessionContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatRelativeDay, formatTimestamp } from '../../utils/dates';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE };

/** A step has a `time` once it is reached. */
function listSteps({ createdAt, confirmedAt, cancelledAt, fulfilledOn }, currentDate) {
  const buildStep = (label, time, upcomingIcon) =>
    time ? { label, time, icon: Check, tone: 'green' } : { label, icon: upcomingIcon };
  const steps = [
    buildStep('Placed', formatTimestamp(createdAt)),
    buildStep('Confirmed', confirmedAt && formatTimestamp(confirmedAt), ClipboardCheck),
    buildStep('Fulfilled', fulfilledOn && formatRelativeDay(fulfilledOn, currentDate), Truck),
  ];
  if (!cancelledAt) return steps;
  const cancelledStep = { label: 'Cancelled', time: formatTimestamp(cancelledAt), icon: X };
  return [...steps.filter((step) => step.time), cancelledStep];
}

export function OrderProgress({ order }) {
  const styles = useStyles();
  const steps = listSteps(order, useBusiness().currentDate);
  const getConnectorStyle = (step, isVisible) => [
    styles.connector,
    isVisible && (step.tone ? styles.completed : styles.incomplete),
  ];

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <Column
          key={step.label}
          accessible
          aria-label={`${step.label}: ${step.time ?? 'not yet'}`}
          isFlexible
        >
          <Row style={styles.track}>
            <View style={getConnectorStyle(step, index > 0)} />
            <Tile icon={step.icon} tone={step.tone} size="smallAvatar" isRound />
            <View style={getConnectorStyle(steps[index + 1], index < steps.length - 1)} />
          </Row>
          <AppText variant="label" {...TEXT_PROPS}>
            {step.label}
          </AppText>
          {step.time && (
            <AppText variant="caption" {...TEXT_PROPS} style={styles.time}>
              {step.time}
            </AppText>
          )}
        </Column>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.md },
  track: { marginBottom: spacing.xxs },
  time: { paddingHorizontal: spacing.sm },
  connector: { flex: 1, height: sizes.focusBorder },
  completed: { backgroundColor: colors.chartGreen },
  incomplete: { backgroundColor: colors.divider },
}));
