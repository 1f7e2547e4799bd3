import { accountChanged, dataErased } from './account-slice';
import { profileChanged } from './profile-slice';
import { connectionChanged, storageErrorChanged } from './status-slice';

function bindContext({ connection, events }, dispatch) {
  const publishConnection = () => dispatch(connectionChanged(connection.status));
  connection.on('status', publishConnection);
  events.on('storageError', () => dispatch(storageErrorChanged(true)));
  events.on('databaseChanged', (tables) => {
    if (tables.has('conversations')) dispatch(storageErrorChanged(false));
  });
  publishConnection();
}

/** Mirrors the state of `account` and its services into `store`. */
export function bindAccountToStore(account, { dispatch }) {
  account.on('signedIn', (profile) => dispatch(profileChanged(profile)));
  account.on('erased', () => dispatch(dataErased()));
  account.on('change', () => {
    const { context, identity, refusalCode } = account;
    if (context) bindContext(context, dispatch);
    dispatch(
      accountChanged({
        isSignedIn: context !== null,
        userId: identity?.userId ?? null,
        phoneE164: identity?.phoneE164 ?? null,
        refusalCode,
      }),
    );
  });
}
