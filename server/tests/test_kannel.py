"""Kannel's failure responses, from a stand-in. The deployment system test runs Kannel itself."""

import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from pipit.gateways.kannel import KannelSettings, KannelSmsGateway
from pipit.gateways.sms import SmsUnavailableError, SmsUnconfirmedError, SmsUnsupportedError
from tests.accounts import ALICE_PHONE


async def send_code(handle_request):
    async with RawTestServer(handle_request) as server:
        settings = KannelSettings(
            kannel_url=str(server.make_url("/")), kannel_username="pipit", kannel_password="secret"
        )
        await KannelSmsGateway(settings).send_code(ALICE_PHONE, "123456", "en")


@pytest.mark.parametrize(
    ("status", "text", "expected_error"),
    [
        (403, "Authorization failed for sendsms", SmsUnavailableError),
        (403, "Not routable. Do not try again.", SmsUnsupportedError),
        (503, "Temporal failure, try again later.", SmsUnavailableError),
    ],
)
async def test_refusal_raises_its_error(status, text, expected_error):
    async def refuse_request(request):
        return web.Response(status=status, text=text)

    with pytest.raises(expected_error) as raised:
        await send_code(refuse_request)
    assert raised.type is expected_error


async def test_unanswered_request_is_unconfirmed():
    async def drop_connection(request):
        request.transport.abort()
        return web.Response()

    with pytest.raises(SmsUnconfirmedError):
        await send_code(drop_connection)
