import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardLooks, cardWidth, footBox, frameBox } from '../../theme/cardLooks';
import type { Invitation } from '../../utils/invitation';
import { Drawing } from '../art/Drawing';
import { CardCouple } from './CardCouple';
import { CardFunctions } from './CardFunctions';
import { CardScale, CardText, useCardUnits } from './CardText';
import { CardTicket } from './CardTicket';

const longestLargeGreeting = 30;
const longestDateLine = 34;

function Face({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const units = useCardUnits();
  const { design, addressee, couple, dates, city, hostLine, functions, language: lng } = invitation;
  const look = cardLooks[design];
  const greeting = t('card.greeting', { name: addressee, lng });
  return (
    <View style={{ backgroundColor: look.panel, overflow: 'hidden' }}>
      <Drawing shapes={look.frame} box={frameBox} fit="xMidYMin slice" style={StyleSheet.absoluteFill} />
      <Drawing
        shapes={look.foot}
        box={footBox}
        fit="none"
        style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: units(footBox[1]) }}
      />
      <View style={{ paddingTop: units(114), paddingBottom: units(footBox[1] + 2), paddingHorizontal: units(32) }}>
        <CardText
          size={greeting.length > longestLargeGreeting ? 13.5 : 15.5}
          color={look.text}
          style={{ marginHorizontal: units(20) }}
        >
          {greeting}
        </CardText>
        <CardText size={11.5} color={look.soft} style={{ marginVertical: units(3) }}>
          {t('card.invites', { lng })}
        </CardText>
        <CardCouple couple={couple} color={look.couple} />
        <CardText size={14} color={look.text} style={{ marginTop: units(4) }}>
          {[dates, city].filter(Boolean).join(dates.length + city.length > longestDateLine ? '\n' : ' · ')}
        </CardText>
        {hostLine ? (
          <CardText size={11.5} color={look.soft} style={{ marginTop: units(5), marginHorizontal: units(12) }}>
            {hostLine}
          </CardText>
        ) : null}
        {functions.length > 0 && <CardFunctions invitation={invitation} look={look} />}
        <CardTicket invitation={invitation} look={look} />
      </View>
    </View>
  );
}

/** The same card at any width. It grows as tall as its text needs. */
export function InviteCard({ invitation, width }: { invitation: Invitation; width: number }) {
  return (
    <CardScale value={width / cardWidth}>
      <View style={{ width }}>
        <Face invitation={invitation} />
      </View>
    </CardScale>
  );
}
