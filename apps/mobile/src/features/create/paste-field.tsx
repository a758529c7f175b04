import { Box, Button, TextField, type TextFieldProps } from '@earnstile/ui';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PasteFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A large text field. Its Paste button adds to what is there, on a new line. */
export function PasteField({
  value,
  onChangeText,
  ...props
}: PasteFieldProps): ReactNode {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  async function paste(): Promise<void> {
    // When it is not allowed, a browser throws and iOS gives no text.
    const pasted = await getStringAsync().catch(() => '');
    setFailed(!pasted);
    if (pasted) onChangeText(value ? `${value}\n${pasted}` : pasted);
  }

  return (
    <Box tw="gap-3">
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        error={failed ? t('create.pasteFailed') : undefined}
        onChangeText={(text) => {
          setFailed(false);
          onChangeText(text);
        }}
        {...props}
      />
      <Button
        size="sm"
        variant="quiet"
        icon={ClipboardPaste}
        label={t('create.paste')}
        onPress={() => void paste()}
      />
    </Box>
  );
}
