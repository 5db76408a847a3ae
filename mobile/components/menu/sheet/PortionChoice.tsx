import { formatRupees, type CartLine, type Portion, type PortionName } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PORTION_LABELS } from '@/components/orders/labels';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { portionFacts } from '../labels';

interface PortionChoiceProps {
  portions: Portion[];
  chosen: PortionName;
  onChoose: (portion: PortionName) => void;
  /** This dish's lines in the cart. */
  lines: CartLine[];
}

export function PortionChoice({ portions, chosen, onChoose, lines }: PortionChoiceProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Portion" className="gap-2">
      {portions.map((portion) => {
        const selected = portion.name === chosen;
        const price = formatRupees(portion.pricePaise);
        const facts = portionFacts(portion);
        const qty = lines.find((line) => line.portion === portion.name)?.qty;
        const inCart = qty && `${qty} in cart`;
        return (
          <Tappable
            key={portion.name}
            role="radio"
            aria-checked={selected}
            aria-label={[PORTION_LABELS[portion.name], price, facts, inCart].filter(Boolean).join(', ')}
            onPress={() => onChoose(portion.name)}
            className={classes(
              'min-h-button flex-row items-center gap-3 rounded-control border px-3.5 py-2',
              selected ? 'border-brand bg-brand-tint' : 'border-line bg-white',
            )}
          >
            <View
              className={classes(
                'h-5 w-5 rounded-full bg-white',
                selected ? 'border-[6px] border-brand-strong' : 'border-2 border-hint',
              )}
            />
            <View className="flex-1">
              <View className="flex-row flex-wrap justify-between gap-x-2">
                <Text variant="strong">{PORTION_LABELS[portion.name]}</Text>
                <Text variant="strong">{price}</Text>
              </View>
              <View className="flex-row flex-wrap justify-between gap-x-2">
                {facts ? (
                  <Text variant="caption" color="muted">
                    {facts}
                  </Text>
                ) : null}
                {inCart ? (
                  <Text variant="caption" weight="bold" color="success">
                    {inCart}
                  </Text>
                ) : null}
              </View>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
