from prometheus_client import REGISTRY, generate_latest

from tests.polling import wait_until


async def test_request_is_labelled_by_operation_and_not_by_path(client, alice):
    labels = {"operation": "get_avatar", "status": "404"}
    initial_count = REGISTRY.get_sample_value("pipit_http_requests_total", labels) or 0
    await client.get(f"/users/{alice.id}/avatar", headers=alice.headers)
    await client.get(f"/unknown/{alice.id}")
    assert REGISTRY.get_sample_value("pipit_http_requests_total", labels) == initial_count + 1
    assert alice.id.encode() not in generate_latest()


async def test_socket_gauge_follows_connections(open_socket, alice):
    socket = await open_socket(alice)
    assert REGISTRY.get_sample_value("pipit_relay_sockets") == 1
    await socket.websocket.close()
    await wait_until(lambda: REGISTRY.get_sample_value("pipit_relay_sockets") == 0)


async def test_api_port_serves_no_metrics(client):
    assert (await client.get("/metrics")).status_code == 404
