import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { spaceCode } from '@wedding/contract/rules/invite-code';
import type { CardLook } from '../../theme/cardLooks';
import { palette } from '../../theme/tokens';
import type { Invitation } from '../../utils/invitation';
import { CardText, useCardUnits } from './CardText';

const left = { textAlign: 'left' } as const;

export function CardTicket({ invitation, look }: { invitation: Invitation; look: CardLook }) {
  const { t } = useTranslation();
  const units = useCardUnits();
  const { code, link, replyBy, language: lng } = invitation;
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: units(13),
        marginTop: units(12),
        marginHorizontal: units(8),
        padding: units(10),
        borderRadius: units(10),
        borderWidth: units(1),
        borderColor: look.trim,
        backgroundColor: look.ticket,
      }}
    >
      <QRCode value={link ?? code} size={units(82)} color={palette.ink} backgroundColor={look.ticket} />
      <View style={{ flex: 1 }}>
        <CardText size={11} color={palette.muted} style={left}>
          {t('card.yourCode', { lng })}
        </CardText>
        <CardText
          size={20}
          color={palette.ink}
          style={{ ...left, fontFamily: undefined, fontWeight: 'bold', letterSpacing: units(10) / 10 }}
        >
          {spaceCode(code)}
        </CardText>
        <CardText size={10.5} color={palette.muted} style={left}>
          {t(link ? 'card.scan' : 'card.enterInApp', { lng })}
        </CardText>
        {replyBy && (
          <CardText size={10.5} color={palette.sindoorDeep} style={left}>
            {t('card.replyBy', { date: replyBy, lng })}
          </CardText>
        )}
      </View>
    </View>
  );
}
