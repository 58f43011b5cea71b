import {useState, type ReactElement} from 'react';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {addBreakPoints} from 'i18n/addBreakPoints';
import {useIsTextLarge} from 'theme/textScale';

interface License {
  name: string;
  license: string;
  text: string;
}

export function LicenseList({licenses}: {licenses: License[]}): ReactElement {
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {licenses.map(license => (
        <ListRow
          key={license.name}
          title={addBreakPoints(license.name)}
          description={license.license}
          trailing={isTextLarge ? null : undefined}
          onPress={() => setOpenLicense(license)}
        />
      ))}
      {openLicense && (
        <Sheet title={openLicense.name} onDismiss={() => setOpenLicense(null)}>
          <Text selectable tone="secondary">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </>
  );
}
