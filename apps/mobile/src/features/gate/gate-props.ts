import type { GateDecision } from '@earnstile/core';
import type { GateRequest } from '../../services';

export interface GateProps<Kind extends GateDecision['kind']> {
  request: GateRequest;
  decision: Extract<GateDecision, { kind: Kind }>;
  onLeave: () => void;
}
