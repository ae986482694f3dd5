import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { spaceCode } from '@wedding/contract/rules/invite-code';
import { radii, shadows } from '../../theme/tokens';
import { joinCouple, type Invitation } from '../../utils/invitation';
import { InviteCard } from './InviteCard';

const gutters = 40;
const widest = 380;

export function CardPreview({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const width = Math.min(widest, Math.floor(useWindowDimensions().width) - gutters);
  const { addressee: name, couple, dates, code } = invitation;
  return (
    <View
      accessible
      role="img"
      aria-label={t('card.spoken', { name, couple: joinCouple(couple), dates, code: spaceCode(code) })}
      style={[shadows.hero, { alignSelf: 'center', borderRadius: radii.card }]}
    >
      <View style={{ borderRadius: radii.card, overflow: 'hidden' }}>
        <InviteCard invitation={invitation} width={width} />
      </View>
    </View>
  );
}
