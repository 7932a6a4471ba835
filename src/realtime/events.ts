import type {webhooks} from '../api/schema';

// The server declares its events as GET webhooks and the app's as POST webhooks.
type JsonContent<Body> = {content: {'application/json': Body}};
type ResponseOf<Operation> = Operation extends {
  responses: {200: JsonContent<infer Body>};
}
  ? Body
  : never;
type NameWithMethod<Method extends string> = {
  [Name in keyof webhooks]: webhooks[Name] extends Record<Method, object>
    ? Name
    : never;
}[keyof webhooks];

export type ServerEventName = NameWithMethod<'get'>;
export type ServerPayload<Name extends ServerEventName> = ResponseOf<
  webhooks[Name]['get']
>;

export type ClientEventName = NameWithMethod<'post'>;
export type ClientPayload<Name extends ClientEventName> =
  webhooks[Name]['post']['requestBody']['content']['application/json'];
export type Acknowledgement<Name extends ClientEventName> = ResponseOf<
  webhooks[Name]['post']
>;
