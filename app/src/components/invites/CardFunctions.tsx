import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardLook } from '../../theme/cardLooks';
import type { Invitation } from '../../utils/invitation';
import { CardText, useCardUnits } from './CardText';

const mostRoomyRows = 5;
const longestName = 40;

/** At most two lines, cut at a word where there is one. A browser's capture would ignore `numberOfLines`. */
const shortened = (name: string) =>
  name.length > longestName
    ? `${[...name]
        .slice(0, longestName)
        .join('')
        .replace(/\s+\S*$/, '')}…`
    : name;

export function CardFunctions({ invitation, look }: { invitation: Invitation; look: CardLook }) {
  const { t } = useTranslation();
  const units = useCardUnits();
  const { functions, moreFunctions, language: lng } = invitation;
  const [size, padding] = functions.length > mostRoomyRows ? [11.5, 2.5] : [13, 4.5];
  const row = { paddingVertical: units(padding), borderTopWidth: Math.max(1, units(0.6)), borderColor: look.rule };
  return (
    <View style={{ marginHorizontal: units(12), marginTop: units(11) }}>
      {functions.map(({ name, when }, index) => (
        <View key={index} style={[row, { flexDirection: 'row', alignItems: 'center', gap: units(10) }]}>
          <CardText size={size + 0.5} color={look.couple} style={{ flex: 1, minWidth: 0, textAlign: 'left' }}>
            {shortened(name)}
          </CardText>
          <CardText size={size - 0.5} color={look.text}>
            {when}
          </CardText>
        </View>
      ))}
      {moreFunctions > 0 && (
        <View style={row}>
          <CardText size={size} color={look.soft}>
            {t('card.moreFunctions', { more: moreFunctions, lng })}
          </CardText>
        </View>
      )}
    </View>
  );
}
