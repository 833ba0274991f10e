import type { ProblemCode } from '@guide/core/api';
import {
  cardRequestChangeSchema,
  type CardRequest,
  type CardRequestChange,
  type CardRequestContent,
} from '@guide/core/club';
import { cardRequestRoutes as routes } from '@guide/core/contracts/club';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { createDerivedStore } from '../../storage/derived-store';
import { openMemberDocument } from '../../sync/member-document';
import type { OutboxEntry } from '../../sync/outbox';

/** A request as its member sees it, whether or not the server has it. */
export interface OwnCardRequest extends CardRequestContent, Pick<CardRequest, 'id' | 'reason'> {
  /** `queued` and `cancelling` wait in the outbox. */
  status: CardRequest['status'] | 'queued' | 'cancelling';
}

export function isOpenRequest({ status }: OwnCardRequest): boolean {
  return status === 'requested' || status === 'queued';
}

function computeState(
  storedRequests: CardRequest[],
  entries: readonly OutboxEntry<CardRequestChange>[],
) {
  let requests: OwnCardRequest[] = storedRequests;
  const rejections: (CardRequestChange & { rejectionCode: ProblemCode })[] = [];
  for (const { id, payload, rejectionCode } of entries) {
    const request = requests.find((candidate) => candidate.id === id);
    const content = payload.content ?? request;
    if (rejectionCode !== null) {
      rejections.push({ ...payload, rejectionCode });
    } else if (content && (!request || isOpenRequest(request))) {
      const status = payload.content ? 'queued' : 'cancelling';
      requests = [{ ...content, id, status }, ...requests.filter((other) => other !== request)];
    }
  }
  return { requests, rejections };
}

export async function createCardRequestService(context: RuntimeContext) {
  const document = await openMemberDocument(context, {
    name: 'card-request',
    valueSchema: routes.listOwnRequests.response,
    changeSchema: cardRequestChangeSchema,
    defaultValue: { requests: [], versions: {} },
    fetchValue: (api) => api.request(routes.listOwnRequests, {}),
    sendChange: ({ id, content, version }, api) =>
      content
        ? api.request(routes.createRequest, { body: { ...content, id, version } })
        : api.request(routes.cancelRequest, { params: { id }, query: { version } }),
    createChange(id, { requests }) {
      const content = requests.find((request) => request.id === id) ?? null;
      // Repeating a decided request would order a second card.
      return content && !isOpenRequest(content) ? undefined : { id, content };
    },
  });
  const changeRequest = (id: string, content: CardRequestContent | null) =>
    document.submitChange({ id, payload: { id, content } });

  return {
    /** `requests` are newest first. `rejections` are the changes that the server did not apply. */
    store: createDerivedStore(document.store, ({ value, entries }) =>
      computeState(value.requests, entries),
    ),
    /** Creates the request `id`, or corrects it. */
    saveRequest: (id: string, content: CardRequestContent) => changeRequest(id, content),
    cancelRequest: (id: string) => changeRequest(id, null),
    discardRejection: document.discardChange,
    synchronizeData: document.synchronizeData,
  };
}
