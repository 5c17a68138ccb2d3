def list_cards(client):
    return client.get("/recommendations").json()["results"]


def list_member_ids(client, path="/recommendations"):
    """Returns the ids of the members in a list of cards, Likes or matches."""
    return [row["profile"]["member"]["id"] for row in client.get(path).json()["results"]]


def get_ids(*users):
    return [str(user.id) for user in users]


def send_like(client, recipient):
    return client.post("/likes", {"toId": str(recipient.id)})
