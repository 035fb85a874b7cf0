import { LIMITS, type Milli, ONE, parseDecimal } from '@fob/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { Icon } from './icon';
import { Input } from './input';
import { useFormats } from './locale-context';
import { RADIUS, TARGET, themedStyles } from './theme';
import { useToast } from './toast-context';
import { Touchable } from './touchable';

interface StepperProps {
  /** What is counted, for screen readers. */
  name: string;
  valueMilli: Milli;
  onChange: (valueMilli: Milli) => void;
  maxMilli?: Milli;
}

const QUANTITY_DECIMALS = 3;

/** A quantity that is stepped or typed. What is typed counts at once, with no "done" to forget. */
export function Stepper({
  name,
  valueMilli,
  onChange,
  maxMilli = LIMITS.qtyMilli,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const toast = useToast();
  const [typed, setTyped] = useState<{ text: string; valueMilli: Milli; refused: boolean } | null>(
    null,
  );
  const beforeTyping = useRef(valueMilli);

  // A list may reuse this stepper for another product, which must not get what is typed next.
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (input.current?.isFocused()) input.current.blur();
  }, [name]);

  function type(text: string): void {
    const parsed = parseDecimal(/^[.٫]?$/.test(text) ? '0' : text, QUANTITY_DECIMALS);
    const unread = !parsed.ok && parsed.problem === 'tooLarge' ? Infinity : -1;
    const value = parsed.ok ? parsed.value : unread;
    const refused = value < 0 || value > maxMilli;
    // Not the last readable prefix: a barcode scanned into this field must not become a quantity.
    const next = refused ? beforeTyping.current : value;
    if (refused) {
      const max = formats.quantity(maxMilli);
      toast(value < 0 ? t('ui.stepper.unreadable') : t('ui.stepper.tooMany', { max }), 'owes');
    }
    setTyped({ text, valueMilli: next, refused });
    onChange(next);
  }

  function step(by: Milli): void {
    setTyped(null);
    beforeTyping.current = Math.min(maxMilli, Math.max(0, valueMilli + by));
    onChange(beforeTyping.current);
  }

  const counted = valueMilli > 0;
  const typing = typed?.valueMilli === valueMilli ? typed : null;
  const shown = typing?.text ?? (counted ? formats.quantity(valueMilli) : '');
  return (
    <View style={[styles.stepper, counted && styles.counted, typing?.refused && styles.refused]}>
      <Touchable
        aria-label={t('ui.stepper.fewer', { name })}
        disabled={!counted}
        onPress={() => step(-ONE)}
        style={styles.step}
      >
        <Icon name="minus" size={20} />
      </Touchable>
      <Input
        ref={input}
        bold
        selectTextOnFocus
        aria-label={t('ui.stepper.quantity', { name })}
        size={shown.length > 4 ? 'caption' : 'row'}
        align="center"
        inputMode="decimal"
        returnKeyType="done"
        maxFontSizeMultiplier={1.2}
        placeholder={formats.number(0)}
        value={shown}
        onChangeText={type}
        onFocus={() => (beforeTyping.current = valueMilli)}
        onBlur={() => setTyped(null)}
      />
      <Touchable
        aria-label={t('ui.stepper.more', { name })}
        disabled={valueMilli >= maxMilli}
        onPress={() => step(ONE)}
        style={styles.step}
      >
        <View style={[styles.plus, counted && styles.plusCounted]}>
          <Icon name="add" size={20} color={counted ? 'onCobalt' : 'cobalt'} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    width: TARGET * 3 + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  counted: { borderColor: colors.cobalt },
  refused: { borderColor: colors.owes, backgroundColor: colors.owesGround },
  step: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  plus: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.glaze },
  plusCounted: { backgroundColor: colors.cobalt },
}));
