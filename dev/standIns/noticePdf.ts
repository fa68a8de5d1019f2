/** A one-page PDF. Its xref table holds byte offsets, which an edit of the text must update. */
export const NOTICE_PDF = `%PDF-1.4
1 0 obj
<</Type/Catalog/Pages 2 0 R>>
endobj
2 0 obj
<</Type/Pages/Kids[3 0 R]/Count 1>>
endobj
3 0 obj
<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>
endobj
4 0 obj
<</Length 141>>
stream
BT /F1 14 Tf 60 760 Td (The browser preview cannot produce PDF files.) Tj
0 -22 Td (A link created on a phone holds the real document.) Tj ET
endstream
endobj
xref
0 5
0000000000 65535 f\x20
0000000009 00000 n\x20
0000000054 00000 n\x20
0000000105 00000 n\x20
0000000259 00000 n\x20
trailer
<</Size 5/Root 1 0 R>>
startxref
449
%%EOF
`;
