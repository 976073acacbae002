import account from '../account.json';
import common from '../common.json';
import errors from '../errors.json';
import settings from '../settings.json';
import validation from '../validation.json';
import web from '../web.json';

/** The namespaces that the web app needs before sign-in. */
export default {account, common, errors, settings, validation, web};
