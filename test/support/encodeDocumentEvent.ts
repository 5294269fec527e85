import protobuf from 'protobufjs';

// The part of google.events.cloud.firestore.v1 that Cuelight's documents use.
const documentEventType = protobuf
  .parse(
    `syntax = "proto3";
    message Timestamp { int64 seconds = 1; }
    message ArrayValue { repeated Value values = 1; }
    message MapValue { map<string, Value> fields = 1; }
    message Value {
      oneof value_type {
        bool boolean_value = 1;
        int64 integer_value = 2;
        double double_value = 3;
        MapValue map_value = 6;
        ArrayValue array_value = 9;
        Timestamp timestamp_value = 10;
        int32 null_value = 11;
        string string_value = 17;
      }
    }
    message Document {
      string name = 1;
      map<string, Value> fields = 2;
      Timestamp create_time = 3;
      Timestamp update_time = 4;
    }
    message DocumentEventData { Document value = 1; Document old_value = 2; }`,
  )
  .root.lookupType('DocumentEventData');

function convertRestValue(key: string, value: unknown): unknown {
  if (key === 'nullValue') return 0;
  if (['timestampValue', 'createTime', 'updateTime'].includes(key)) {
    return { seconds: Math.floor(Date.parse(String(value)) / 1000) };
  }
  return value;
}

/** The body that Eventarc sends for a document, given the document's JSON from the REST API. */
export function encodeDocumentEvent(documentJson: string): Buffer {
  const value: unknown = JSON.parse(documentJson, convertRestValue);
  const message = documentEventType.fromObject({ value, oldValue: value });
  return Buffer.from(documentEventType.encode(message).finish());
}
