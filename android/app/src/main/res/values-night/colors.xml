<resources>
    <color name="ground">#0E1218</color>
    <color name="accent">#9DB9F5</color>
</resources>
