def post_transition(client, order, status, **fields):
    return client.post(f"/orders/{order['id']}/transition", json={"status": status, **fields})
