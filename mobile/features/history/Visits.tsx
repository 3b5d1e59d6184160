import type { Visit } from '@workshop/core/api/vehicles';
import type { ComponentProps } from 'react';
import { EmptyState, Loaded, ShowMore, type ListLimit } from '../../components';
import { VisitCard } from './VisitCard';

type Query = ComponentProps<typeof Loaded<Visit[]>>['query'];

export function Visits({ query, limit }: { query: Query; limit: ListLimit }) {
  return (
    <Loaded query={query} part="The earlier jobs">
      {(visits) =>
        visits.length === 0 ? (
          <EmptyState
            icon="time-outline"
            title="No earlier jobs"
            message="Work on this vehicle will show here. A controller can bring in older jobs under Admin, Imports."
          />
        ) : (
          <>
            {visits.map((visit) => (
              <VisitCard key={visit.jobId} visit={visit} />
            ))}
            <ShowMore shown={visits.length} limit={limit} />
          </>
        )
      }
    </Loaded>
  );
}
