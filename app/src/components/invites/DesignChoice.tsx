import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { cardDesigns, type CardDesign } from '@wedding/contract/choices';
import { cardLooks, frameBox } from '../../theme/cardLooks';
import { Drawing } from '../art/Drawing';
import { Txt } from '../ui/Txt';

export function DesignChoice({ value, onChange }: { value: CardDesign; onChange: (design: CardDesign) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('cardDesign.design')} className="flex-row flex-wrap gap-2">
      {cardDesigns.map((design) => {
        const isChosen = design === value;
        const { panel, frame } = cardLooks[design];
        return (
          <Pressable
            key={design}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(design)}
            className={`min-w-[5rem] flex-1 overflow-hidden rounded-card border-2 active:opacity-80 ${isChosen ? 'border-sindoor bg-sindoor' : 'border-line bg-surface'}`}
          >
            <View style={{ aspectRatio: 2.4, backgroundColor: panel, overflow: 'hidden' }}>
              <Drawing shapes={frame} box={frameBox} fit="xMidYMin slice" style={StyleSheet.absoluteFill} />
            </View>
            <Txt variant="label" tone={isChosen ? 'light' : 'ink'} className="py-1 text-center">
              {t(`cardDesign.designs.${design}`)}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
