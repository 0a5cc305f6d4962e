import { Image } from 'expo-image';
import { useState } from 'react';
import { useServices } from '../../context/services';
import { PDF } from '../../rules/documents';
import type { VaultDocument } from '../../types/saved';
import { EmptyState } from '../ui';
import { Zoomable } from './Zoomable';

export function DocumentView({ document }: { document: VaultDocument }) {
  const { vault, PdfView } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const uri = vault.uriOf(document.fileName);

  if (!uri)
    return (
      <EmptyState
        icon="help-circle"
        title="The file is missing"
        message="It is no longer on this phone. Delete this entry and add the original again."
      />
    );
  if (isUnreadable)
    return (
      <EmptyState
        icon="alert-circle"
        title="It cannot be shown"
        message="The file may be damaged or need a password. Add another copy of it."
      />
    );
  if (document.mime === PDF) return <PdfView uri={uri} onError={() => setIsUnreadable(true)} />;

  // Without a cache, no copy outlives the document.
  return (
    <Zoomable>
      <Image
        accessibilityLabel={document.name}
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        onError={() => setIsUnreadable(true)}
        style={{ flex: 1 }}
      />
    </Zoomable>
  );
}
