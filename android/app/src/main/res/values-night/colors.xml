<resources>
    <color name="page">#000000</color>
    <color name="accent">#4DAEFF</color>
</resources>
