AVATAR = b"RIFF\0\0\0\0WEBP"
BLOB_CONTENT = b"blob-of-alice"
BLOB_KEY = "k" * 20
BLOB_PATH = f"/blobs/{BLOB_KEY}"
GROUP_ID = "0123456789ab"
GROUP_PATH = f"/groups/{GROUP_ID}/revisions"
STATE_HASH = "A" * 43 + "="
