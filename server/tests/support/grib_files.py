def read_grib_messages(path):
    content = path.read_bytes()
    messages = []
    while content:
        length = int.from_bytes(content[8:16])
        messages.append(content[:length])
        content = content[length:]
    return messages
