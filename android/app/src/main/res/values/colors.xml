<resources>
    <color name="ground">#F5F6F8</color>
    <color name="accent">#1F4494</color>
</resources>
