import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_800ExtraBold } from '@expo-google-fonts/cairo/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';

/**
 * What the interface's script needs of type. `cased` scripts take capitals and
 * letter spacing; `tall` ones stack marks above and below the line.
 */
export type Script = 'cased' | 'uncased' | 'tall' | 'arabic';
export type Weight = 'regular' | 'semibold' | 'heavy';

const FAMILIES = {
  Inter: {
    regular: Inter_400Regular,
    semibold: Inter_600SemiBold,
    heavy: Inter_800ExtraBold,
  },
  Cairo: {
    regular: Cairo_400Regular,
    semibold: Cairo_600SemiBold,
    heavy: Cairo_800ExtraBold,
  },
};

function familyOf(script: Script): keyof typeof FAMILIES {
  return script === 'arabic' ? 'Cairo' : 'Inter';
}

export function fontName(script: Script, weight: Weight): string {
  return `${familyOf(script)}-${weight}`;
}

export function loadFonts(script: Script): Promise<void> {
  const files = Object.entries(FAMILIES[familyOf(script)]);
  return loadAsync(
    Object.fromEntries(
      files.map(([weight, file]) => [fontName(script, weight as Weight), file])
    )
  );
}
