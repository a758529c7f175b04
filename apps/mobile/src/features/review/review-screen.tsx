import { Loading } from '@earnstile/ui';
import { Redirect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { useLoaded } from '../../shell/use-loaded';
import { forgetWaitingReview, waitingReview } from './open-review';
import { Review } from './review';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const [request] = useState(waitingReview);
  useEffect(forgetWaitingReview, []);

  const loaded = useLoaded(
    useCallback(async () => {
      if (!request) return null;
      const tools = await import('@earnstile/formats/drafts');
      const source =
        'source' in request
          ? request.source
          : tools.sourceFromCards(request.cards, request);
      return { tools, source };
    }, [request])
  );

  if (!request) return <Redirect href="/create" />;
  if (loaded) return <Review about={request} {...loaded} />;
  return (
    <PushedScreen title={t('create.check.title')}>
      <Loading />
    </PushedScreen>
  );
}
