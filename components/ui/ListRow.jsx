import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A pressable row of a ListGroup. `accessory` replaces the chevron. */
export default function ListRow({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  accessory = <Icon icon={faChevronRight} size={14} color="textSecondary" />,
  ...touchableProps
}) {
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      style={styles.row}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={20} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Row style={styles.labelAndValue}>
          <AppText
            variant="bodyBold"
            color={isDestructive ? 'danger' : 'textPrimary'}
            style={styles.label}
          >
            {label}
          </AppText>
          {value && (
            <AppText color="textSecondary" style={styles.label}>
              {value}
            </AppText>
          )}
        </Row>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 54,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  labelAndValue: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  label: { flexShrink: 1 },
});
