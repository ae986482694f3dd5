import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { languages } from '@wedding/contract/choices';
import { findInviteCode } from '@wedding/contract/rules/invite-code';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { InviteCard } from '../src/components/invites/InviteCard';
import { useCardImage } from '../src/hooks/useCardImage';
import '../src/i18n/deferredText';
import { invitationFor, type Invitation, type Invitee } from '../src/utils/invitation';
import { inviteMessage, reminderMessage } from '../src/utils/inviteMessage';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
configure({ asyncUtilTimeout: 20_000 });

const inviteUrl = 'https://w.example/i/abc#K7PM2XQD';
const sangeet = { id: 'sangeet', name: 'Sangeet', nameHindi: '', startsAt: '2027-02-13T19:00:00+05:30' };

function invite(guest: Partial<Invitee> = {}, wedding: Partial<Wedding> = {}, event: Partial<WeddingEvent> = {}) {
  return invitationFor(
    {
      name: 'Asha',
      partySizeMax: 1,
      language: null,
      eventIds: ['sangeet'],
      inviteCode: 'K7PM2XQD',
      inviteUrl,
      ...guest,
    },
    {
      ...{ partnerA: 'Meera', partnerB: 'Kabir', partnerAHindi: '', partnerBHindi: '', city: '', cityHindi: '' },
      ...{ startDate: '2027-02-12', endDate: '2027-02-14', replyBy: null, linksReachable: true },
      ...{ cardDesign: 'sindoor', cardLanguage: 'en', cardLine: '' },
      ...wedding,
    } as Wedding,
    [{ ...sangeet, ...event } as WeddingEvent],
  );
}

test('the standard message is enough by itself', () => {
  expect(inviteMessage(invite({}, { replyBy: '2027-01-20' }), '').split('\n')).toEqual([
    'Dear Asha,',
    '',
    'With great joy, we invite you to the wedding of Meera & Kabir.',
    '',
    '12–14 February 2027',
    '',
    '• Sangeet: Sat 13 · 7:00 pm',
    '',
    'See your schedule and reply here:',
    inviteUrl,
    'Your invite code: K7PM2XQD',
    'Kindly reply by 20 Jan',
  ]);
});

const wordings = ['', 'Come!', 'Gate code: PARKWEST', 'Dress code: SPARKLES', 'https://w.example/i/abc#AAAABBBB'];
test.each(wordings)("the code screen finds the guest's code in a message worded %j", (wording) => {
  for (const language of languages) {
    for (const linksReachable of [true, false]) {
      const invitation = invite({ language }, { linksReachable });
      for (const message of [inviteMessage(invitation, wording), reminderMessage(invitation)]) {
        expect(findInviteCode(message)).toBe('K7PM2XQD');
        expect(message.includes(inviteUrl)).toBe(linksReachable);
      }
    }
  }
});

test("a guest's name stays text", () => {
  const name = '{couple} $& {{lng}} $t(card.scan)';
  expect(inviteMessage(invite({ name, partySizeMax: 4 }), 'Hi { Name }')).toContain(`Hi ${name}`);
  expect(inviteMessage(invite({ name: '{{lng}} $t(card.scan)', partySizeMax: 4 }), '{name}')).toContain(
    '{{lng}} $t(card.scan) & family',
  );
});

test.each([
  ['Asha Sharma', 3, 'Asha Sharma & family'],
  ['Anand Rao', 3, 'Anand Rao & family'],
  ['Asha Sharma', 2, 'Asha Sharma'],
  ['The Gill Family', 5, 'The Gill Family'],
  ['Raj and Simran', 4, 'Raj and Simran'],
  ['शर्मा परिवार', 4, 'शर्मा परिवार'],
])('%s with a party of %i is addressed as %s', (name, partySizeMax, addressee) => {
  expect(invite({ name, partySizeMax }).addressee).toBe(addressee);
});

test("a function outside the wedding's dates names its month", () => {
  expect(invite({}, {}, { startsAt: '2027-01-13T19:00:00+05:30' }).functions[0]?.when).toBe('Wed 13 Jan · 7:00 pm');
});

test("no text on the card follows the phone's text size", () => {
  render(<InviteCard invitation={invite()} width={360} />);
  const scaling = screen.UNSAFE_getAllByType(Text).map(({ props }) => props.allowFontScaling as unknown);
  expect(new Set(scaling)).toEqual(new Set([false]));
});

function Probe({ invitation, upcoming }: { invitation: Invitation; upcoming?: Invitation }) {
  const { png, hasFailed, printer } = useCardImage(invitation, upcoming);
  return (
    <View>
      <Text testID="image">{hasFailed ? 'failed' : (png ?? 'none')}</Text>
      {printer}
    </View>
  );
}

test("an image is 1080 pixels wide, and a slow one never stands for the next guest's", async () => {
  const captures: { resolve: (png: string) => void; reject: (error: Error) => void }[] = [];
  jest
    .mocked(captureRef)
    .mockImplementation(() => new Promise((resolve, reject) => captures.push({ resolve, reject })));
  const layOut = async () => {
    const before = captures.length;
    fireEvent(screen.UNSAFE_getByProps({ collapsable: false }), 'layout');
    await waitFor(() => expect(captures).toHaveLength(before + 1));
  };
  const shows = (image: string) => waitFor(() => expect(screen.getByTestId('image')).toHaveTextContent(image));

  render(<Probe invitation={invite()} />);
  expect(screen.UNSAFE_getByType(InviteCard).props.width * Dimensions.get('window').scale).toBeGreaterThanOrEqual(1080);
  await layOut();
  screen.rerender(<Probe invitation={invite({ name: 'Farhan' })} />);
  await layOut();
  captures[1]?.resolve('farhan');
  captures[0]?.resolve('asha');
  await shows('farhan');

  screen.rerender(<Probe invitation={invite({ name: 'Farhan' })} upcoming={invite({ name: 'Gurpreet' })} />);
  await layOut();
  captures[2]?.resolve('gurpreet');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(InviteCard).length).toBe(0));
  expect(screen.getByTestId('image')).toHaveTextContent('farhan');
  screen.rerender(<Probe invitation={invite({ name: 'Gurpreet' })} />);
  expect(screen.getByTestId('image')).toHaveTextContent('gurpreet');

  screen.rerender(<Probe invitation={invite({ name: 'Gurpreet', inviteCode: 'AAAABBBB' })} />);
  expect(screen.getByTestId('image')).toHaveTextContent('none');
  await layOut();
  captures[3]?.reject(new Error('The view cannot be captured.'));
  await shows('failed');
});
