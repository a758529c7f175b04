import type { Draft, ImportSource } from '@earnstile/formats';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../shell/discard-guard';
import { PushedScreen } from '../../shell/pushed-screen';
import { UnsavedPictures } from '../decks/unsaved-pictures';
import { DraftList } from './draft-list';
import { DraftSheet } from './draft-sheet';
import { FreeOffer } from './free-offer';
import { KeepCards } from './keep-cards';
import type { ReviewAbout } from './open-review';
import { OptionButtons } from './option-buttons';
import { ReviewFooter } from './review-footer';
import { ReviewHeading } from './review-heading';
import type { DraftTools } from './revise';
import { useDrafts } from './use-drafts';
import { useDuplicates } from './use-duplicates';
import { useSaving } from './use-saving';

const NO_DRAFTS: readonly Draft[] = [];

interface ReviewProps {
  about: ReviewAbout;
  source: ImportSource;
  tools: DraftTools;
}

export function Review({ about, source, tools }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const drafting = useDrafts(tools, source);
  const saving = useSaving(about, source);
  const { drafts = NO_DRAFTS } = drafting;
  const duplicates = useDuplicates(tools, drafts, saving.into?.id);
  const flagged = useMemo(
    () => drafts.filter(({ problems }) => problems.length > 0),
    [drafts]
  );
  const hasValidDrafts = drafts.length > flagged.length;
  const [editing, setEditing] = useState<Draft | null>(null);
  const [keeping, setKeeping] = useState(false);

  // Unedited text or files can be parsed again; AI output is not reproducible.
  const needsConfirmation = drafting.revised || about.deckSource === 'ai';

  return (
    <UnsavedPictures value={saving.pictures}>
      {keeping ? (
        <KeepCards
          drafts={drafts}
          duplicates={duplicates}
          saving={saving}
          onClose={() => setKeeping(false)}
        />
      ) : (
        <PushedScreen
          scroll={false}
          title={t('create.check.title')}
          footer={
            <ReviewFooter
              drafting={drafting}
              flaggedCount={flagged.length}
              saving={saving}
            />
          }
        >
          <DraftList
            drafting={drafting}
            flagged={flagged}
            duplicates={duplicates}
            setAside={source.setAside}
            onEdit={setEditing}
            heading={
              <>
                <ReviewHeading
                  saving={saving}
                  fileName={about.fileName}
                  cardCount={drafting.drafts?.length}
                  setAsideCount={source.setAside.length}
                />
                {saving.state === 'unsaved' && hasValidDrafts && (
                  <FreeOffer
                    count={drafts.length}
                    saving={saving}
                    onKeepSome={() => setKeeping(true)}
                  />
                )}
              </>
            }
            buttons={<OptionButtons source={source} drafting={drafting} />}
          />
        </PushedScreen>
      )}
      {editing && (
        <DraftSheet
          draft={editing}
          drafting={drafting}
          onPicture={saving.addPicture}
          onClose={() => setEditing(null)}
        />
      )}
      <DiscardGuard
        unsaved={needsConfirmation && !keeping && saving.state !== 'saved'}
      />
    </UnsavedPictures>
  );
}
